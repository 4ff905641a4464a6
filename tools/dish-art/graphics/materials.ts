import type { Frequency } from './noise';

/** A patch pattern (browning, oil, spices) that covers pixels where noise exceeds `threshold`. */
export type Stain = [
  color: string,
  frequency: Frequency,
  threshold: number,
  contrast: number,
  maximumOpacity?: number,
];

/** The parameters that turn a flat shape into a lit solid. Lengths are in drawing units. */
export interface Material {
  /** Width of the rounded edge. */
  bevel: number;
  /** Displacement of the outline. */
  roughness: number;
  /** Frequency and height of the surface noise. */
  frequency: Frequency;
  bump: number;
  /** Strength and exponent of the specular highlight. */
  gloss: number;
  shininess: number;
  /** Offset of the shadow. */
  elevation: number;
  /** Hue of the shaded side. */
  tint: 'warm' | 'green' | 'pale' | 'neutral';
  stains: Stain[];
}

export const DEFAULT_MATERIAL: Material = {
  bevel: 3,
  roughness: 0,
  frequency: 0.08,
  bump: 0.6,
  gloss: 0.5,
  shininess: 45,
  elevation: 3,
  tint: 'warm',
  stains: [],
};

export const MATERIALS = {
  moist: {
    bevel: 2,
    bump: 1.1,
    frequency: 0.1,
    gloss: 0.7,
    shininess: 55,
    roughness: 1,
  },
  leaf: {
    bevel: 2.5,
    bump: 3,
    frequency: 0.05,
    gloss: 0.32,
    tint: 'green',
    roughness: 1.5,
    elevation: 3.5,
  },
  green: { bevel: 2.2, bump: 0.8, gloss: 0.5, tint: 'green' },
  fine: { bevel: 1, bump: 0, gloss: 0.3, elevation: 1.5 },
  crumbly: {
    bevel: 2.4,
    roughness: 4,
    frequency: 0.13,
    bump: 1.6,
    gloss: 0.1,
    tint: 'pale',
    elevation: 4,
  },
  seared: {
    bevel: 5,
    roughness: 6,
    frequency: 0.06,
    bump: 3.2,
    gloss: 0.65,
    shininess: 90,
    elevation: 5,
  },
  crumbed: {
    bevel: 6,
    roughness: 6,
    frequency: 0.16,
    bump: 2,
    gloss: 0.15,
    elevation: 5,
  },
  sauce: {
    bevel: 5,
    roughness: 10,
    frequency: 0.028,
    bump: 6,
    gloss: 0.65,
    shininess: 120,
    elevation: 1.5,
  },
  liquid: {
    bevel: 2.5,
    frequency: 0.015,
    bump: 4,
    gloss: 0.6,
    shininess: 80,
    elevation: 0,
  },
  dairy: {
    bevel: 4,
    roughness: 8,
    frequency: 0.035,
    bump: 4,
    gloss: 0.6,
    shininess: 60,
    tint: 'pale',
    elevation: 1.5,
  },
  baked: {
    bevel: 6,
    roughness: 4,
    frequency: 0.035,
    bump: 4,
    gloss: 0.1,
    shininess: 20,
    elevation: 5,
    stains: [
      ['#d8963c', 0.028, 0.47, 3.5],
      ['#8a4414', 0.05, 0.62, 7],
    ],
  },
  solid: { bevel: 2, bump: 0, gloss: 0.4, elevation: 5 },
} satisfies Record<string, Partial<Material>>;
