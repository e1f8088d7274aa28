function configFor(url) {
  let config;
  jest.replaceProperty(process, 'env', { ...process.env, FIELD_SURVEY_API_URL: url });
  jest.isolateModules(() => (config = require('../../app.config').default));
  return config;
}

afterEach(() => jest.restoreAllMocks());

test('an app built for an HTTPS server claims that server’s personal links', () => {
  const { ios, android, extra } = configFor('https://survey.example.org/');
  expect(extra.apiUrl).toBe('https://survey.example.org');
  expect(ios.associatedDomains).toEqual(['applinks:survey.example.org']);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'survey.example.org', path: '/link' }] },
  ]);
});

test('with plain HTTP it claims only its own scheme, and an address with no scheme is refused', () => {
  const { ios, android, scheme } = configFor('http://office.example.org:8080');
  expect([scheme, ios.associatedDomains, android.intentFilters]).toEqual([
    'fieldsurvey',
    undefined,
    undefined,
  ]);
  expect(() => configFor('survey.example.org')).toThrow(/must look like https:/);
});
