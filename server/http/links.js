/** The base of a link that is shown to the owner. */
export const linkBase = (request) =>
  request.server.settings.publicUrl ?? `${request.protocol}://${request.host}`;
