export const DURATIONS_MS = {
  press: 100,
  reducedMotion: 120,
  skeletonDelay: 150,
  collapse: 200,
  imageFade: 200,
  enter: 240,
  countUp: 600,
  skeletonPulse: 1200,
  toast: 4000,
};

export const SPRING = { damping: 22, stiffness: 240, mass: 1 };
export const PRESSED_SCALE = 0.97;
