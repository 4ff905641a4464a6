import type {
  AssistantParams,
  CalendarDate,
  ChatMessage,
} from '../../services/api';
import { getLocalDate } from '../../utils/calendarDate';

/** A message of the user with the assistant's answer, which is missing while it is awaited or after a failure. */
export interface Exchange {
  id: string;
  date: CalendarDate;
  question: string;
  answer?: ChatMessage;
}

const EMPTY_PARAMS: AssistantParams = {
  cuisine: null,
  maxReadyTime: null,
  query: '',
  includeIngredients: [],
  excludeIngredients: [],
  tags: [],
};

export function listExchanges(messages: ChatMessage[]): Exchange[] {
  return messages.flatMap((message, index) => {
    if (message.role !== 'user') {
      return [];
    }
    const next = messages[index + 1];
    return {
      id: message.id,
      date: getLocalDate(new Date(message.at)),
      question: message.text,
      answer: next?.role === 'assistant' ? next : undefined,
    };
  });
}

/** Returns what a follow-up refines. Of an earlier day's request, only the allergies that the user stated remain. */
export function getPreviousParams(
  exchanges: Exchange[],
  today: CalendarDate,
): AssistantParams | null {
  const last = exchanges[exchanges.length - 1];
  const params = last?.answer?.params ?? null;
  if (last?.date === today) {
    return params;
  }
  return params?.allergies
    ? { ...EMPTY_PARAMS, allergies: params.allergies }
    : null;
}
