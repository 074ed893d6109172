import type { AppInstance } from './app-instance';

/** Treats an empty JSON body as no body, since many clients send Content-Type with every request. */
export function registerJsonBodyParser(app: AppInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
