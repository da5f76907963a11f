import {deskWidth, signInToConsole} from './support/console.ts';
import {expect, test, text} from './support/index.ts';

test('markup in a name, a note and a report stays text in the app and the console', async ({
  server,
  open,
  post,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  const note = '<script>alert(2)</script><u>{{count}} $t(common.back)</u>';
  const report = '"><iframe src=/></iframe> &amp; <u>more</u>';
  const host = await server.player({displayName: name});
  const reader = await server.player();
  const {id} = await post(host, {note});
  await post(host, {mode: 'direct', challengedId: reader.id});
  await reader.call('reportPlayer', {
    id: host.id,
    reason: 'other',
    context: `match:${id}`,
    text: report,
    appVersion: '1',
  });

  const page = await open(reader, '/staff', {width: deskWidth});
  await signInToConsole(page, await server.moderator());
  await expect(page.getByRole('heading', {name: 'Cases'})).toBeVisible();
  for (const [path, ...texts] of [
    ['/', name, note],
    [`/match/${id}`, name, note],
    ['/inbox', name],
    ['/staff/reports', name, report],
    [`/staff/players/${host.id}`, name, report],
  ] as const) {
    const response = await page.goto(path);
    expect(response?.headers()['content-security-policy']).toContain(
      "default-src 'self';script-src 'self';",
    );
    for (const words of texts) {
      await expect(text(page, words).first()).toBeVisible();
    }
    await expect(
      page.locator('img[src=x], u, iframe, #root script'),
    ).toHaveCount(0);
  }
});
