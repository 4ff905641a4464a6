/** @jest-environment node */
import { descriptionSchema, listDepictions } from './description';

const parseDish = (fields: object) =>
  descriptionSchema.parse({ template: 'plate', food: ['rice'], ...fields });

describe('descriptionSchema', () => {
  it('reads the modifiers of a layer in any order', () => {
    expect(parseDish({ food: ['chicken large 9 tikka'] }).food).toEqual([
      [{ food: 'chicken', count: 9, color: 'tikka', size: 'large' }],
    ]);
  });

  it('splits a group at each plus sign', () => {
    expect(parseDish({ sides: ['lettuce + cucumber few'] }).sides).toEqual([
      [{ food: 'lettuce' }, { food: 'cucumber', amount: 'few' }],
    ]);
  });

  it.each([
    ['an unknown food', 'gravel', /Unknown food.*gravel/],
    ['an unknown modifier', 'rice sparkly', /sparkly/],
    ['a second colour', 'rice red green', /green/],
  ])('rejects %s by name', (_name, layerText, expectedMessage) => {
    expect(() => parseDish({ food: [layerText] })).toThrow(expectedMessage);
  });
});

describe('listDepictions', () => {
  it('includes fillings, sides, garnish and props', () => {
    const description = parseDish({
      food: ['taco'],
      filling: ['prawn'],
      sides: ['boiledEgg'],
      garnish: ['sesame'],
      props: ['bread'],
    });

    expect(listDepictions(description)).toEqual([
      'egg',
      'sesame',
      'shellfish',
      'wheat',
    ]);
  });
});
