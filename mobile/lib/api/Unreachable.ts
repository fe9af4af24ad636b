/** The server could not be reached, so the request may or may not have been carried out. */
export class Unreachable extends Error {
  override name = 'Unreachable';
}
