import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST, resolvePorts } from '../../dev/ports';

const FREE_PORTS = { PORT: '0', METRO_PORT: '0', PREVIEW_PORT: '0' };

test('resolves each port 0 to a different port', async () => {
  const ports = await resolvePorts(FREE_PORTS);

  expect(new Set(Object.values(ports)).size).toBe(3);
});

test('names the port that is in use and the variable that sets it', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const pendingPorts = resolvePorts({
    ...FREE_PORTS,
    METRO_PORT: String(port),
  }).finally(() => server.close());

  await expect(pendingPorts).rejects.toThrow(
    `Port ${port} is in use. Set METRO_PORT`,
  );
});

test('names the variable whose value is not a port', async () => {
  await expect(
    resolvePorts({ ...FREE_PORTS, PREVIEW_PORT: '70000' }),
  ).rejects.toThrow('Invalid PREVIEW_PORT');
});
