export const DEMO_PASSWORD = 'larderly-demo';

export const DEMO_OWNER = {
  email: 'priya@example.com',
  displayName: 'Priya Shah',
};

export const DEMO_MEMBER = {
  email: 'tom@example.com',
  displayName: 'Tom Ellis',
};
