import type { HttpHandler } from '../core/http';

export const serveSite: HttpHandler = async (_context, _request, response) => {
  response.sendStatus(404);
};
