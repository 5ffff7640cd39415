import { Channel, PageLostError } from './channel';

function pair(handlers) {
  // Phones carry each message as UTF-8.
  const carry = (receiver, text) =>
    setImmediate(() => receiver.receive(Buffer.from(text).toString()));
  const app = new Channel(
    text => carry(page, text),
    () => ({}),
  );
  const page = new Channel(
    text => carry(app, text),
    () => handlers,
  );
  return app;
}

test.each(['', 'x'])(
  'a large message arrives whole, wherever its pieces are cut (%s)',
  async shift => {
    const text = shift + '😀'.repeat(600_000);
    expect((await pair({ echo: value => value }).remote.echo(text)) === text).toBe(true);
  },
);

test("a page's failure rejects the call", async () => {
  const { remote } = pair({ fail: () => Promise.reject(new Error('No font')) });
  await expect(remote.fail()).rejects.toThrow('No font');
});

test('when the page dies, calls under way and later ones fail at once', async () => {
  const channel = pair({ wait: () => new Promise(() => {}) });
  const waiting = channel.remote.wait();
  channel.close();
  await expect(waiting).rejects.toThrow(PageLostError);
  await expect(channel.remote.wait()).rejects.toThrow(PageLostError);
});
