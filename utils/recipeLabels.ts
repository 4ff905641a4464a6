import type { Cuisine } from '../services/api';

export const CUISINE_LABELS: Record<Cuisine, string> = {
  american: 'American',
  british: 'British',
  cajun: 'Cajun',
  caribbean: 'Caribbean',
  chinese: 'Chinese',
  eastern_european: 'Eastern European',
  french: 'French',
  german: 'German',
  greek: 'Greek',
  indian: 'Indian',
  italian: 'Italian',
  japanese: 'Japanese',
  korean: 'Korean',
  mexican: 'Mexican',
  middle_eastern: 'Middle Eastern',
  nordic: 'Nordic',
  north_african: 'North African',
  south_american: 'South American',
  spanish: 'Spanish',
  thai: 'Thai',
  vietnamese: 'Vietnamese',
  west_african: 'West African',
};

/** "45 min", "1 h" or "1 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
