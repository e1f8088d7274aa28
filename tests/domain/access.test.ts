import { isPersonalLink, linkCodeIn } from '../../domain';

const CODE = '0123456789abcdef0123456789abcdef';
const LINK = `https://survey.example.org/link#${CODE}`;

test.each([
  LINK,
  ` ${CODE.toUpperCase()}\n`,
  '01234567 89abcdef 01234567 89abcdef',
  `fieldsurvey://link?code=${CODE}`,
  `Hi Wes, here is your link: <${LINK}>. Ada`,
  `${LINK} best wishes`,
  `Your code is ${CODE}.`,
  `${LINK.slice(0, -9)}\r\n${LINK.slice(-9)}`,
  `\u200e${CODE.slice(0, 9)}\u200b${CODE.slice(9)}`,
  `https://scanner.example.org/?url=${encodeURIComponent(LINK)}&data=${'f'.repeat(32)}`,
])('the code is found in %j', (text) => expect(linkCodeIn(text)).toBe(CODE));

test.each(['', LINK.slice(0, -1), 'https://survey.example.org/link', 'wes@example.org'])(
  '%j holds no code',
  (text) => expect(linkCodeIn(text)).toBeUndefined(),
);

test('only a personal link is taken for one', () => {
  const links = [LINK, LINK.replace('#', '%23'), LINK.replace('#', '/#'), `fieldsurvey://link?code=${CODE}`];
  const others = [
    'https://survey.example.org/',
    'https://link.example.org/tasks',
    'fieldsurvey://start?url=/link',
  ];
  expect([...links, ...others].filter(isPersonalLink)).toEqual(links);
});
