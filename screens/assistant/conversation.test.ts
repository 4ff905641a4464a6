import type { AssistantParams, ChatMessage } from '../../services/api';
import { getPreviousParams } from './conversation';

const PARAMS: AssistantParams = {
  cuisine: 'thai',
  maxReadyTime: 20,
  query: '',
  includeIngredients: [],
  excludeIngredients: ['peanut', 'onion'],
  allergies: ['peanut'],
  tags: [],
};

it('keeps only the stated allergies of an earlier day', () => {
  const answer = { params: PARAMS } as ChatMessage;
  const exchange = { id: '1', date: '2027-01-11', question: 'Thai', answer };
  expect(getPreviousParams([exchange], '2027-01-12')).toMatchObject({
    cuisine: null,
    maxReadyTime: null,
    excludeIngredients: [],
    allergies: ['peanut'],
  });
});
