import { answerQuestion } from './answerQuestion';
import { ASSISTANT_ENDPOINTS } from './schemas';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';

export function createAssistantRoutes({ clock }: AppContext): Route[] {
  return [
    createRoute(ASSISTANT_ENDPOINTS.askAssistant, ({ body }) =>
      answerQuestion(body, clock.getNowMs()),
    ),
  ];
}
