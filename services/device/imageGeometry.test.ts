import { computeCropRect } from './imageGeometry';

describe('computeCropRect', () => {
  const imageSize = { width: 3000, height: 4000 };
  const previewSize = { width: 400, height: 800 };

  it('offsets the frame by the part of the photo that the preview hides', () => {
    const frame = { x: 50, y: 100, width: 300, height: 500 };

    expect(computeCropRect(imageSize, { previewSize, frame })).toEqual({
      x: 750,
      y: 500,
      width: 1500,
      height: 2500,
    });
  });

  it('clamps a frame that extends past the photo', () => {
    const frame = { x: -200, y: -10, width: 800, height: 900 };

    expect(computeCropRect(imageSize, { previewSize, frame })).toEqual({
      x: 0,
      y: 0,
      ...imageSize,
    });
  });
});
