import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { TestContext } from 'node:test';

const ip = (words: string) => execFileSync('ip', words.split(' '));

/** A switch and its hosts, each in a network namespace of its own, with no way out. Needs root. */
export async function buildNetwork(t: TestContext) {
  const namespaces: string[] = [];
  const programs: ChildProcess[] = [];
  t.after(() => {
    for (const program of programs) program.kill('SIGKILL');
    for (const name of namespaces) ip(`netns delete ${name}`);
  });

  function addNamespace() {
    const name = `goodcheck-${process.pid}-${namespaces.length}`;
    ip(`netns add ${name}`);
    namespaces.push(name);
    return name;
  }

  function runIn(namespace: string, command: string[]) {
    const program = spawn('ip', ['netns', 'exec', namespace, ...command], {
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    programs.push(program);
    return program;
  }

  const hub = addNamespace();
  ip(`-n ${hub} link add switch up type bridge mcast_snooping 0`);
  const packets: Buffer[] = [];
  const { stdout, stderr } = runIn(
    hub,
    'tcpdump -i switch --immediate-mode -B 32768 -s 2000 -U -w -'.split(' '),
  );
  stdout?.on('data', (bytes: Buffer) => packets.push(bytes));
  if (stderr) await once(stderr, 'data');

  return {
    /** Every packet that has crossed the switch. */
    capture: () => Buffer.concat(packets),
    /** Runs a Node program on a new host. Its first argument is the host's address. */
    addHost(script: string, argument: string): ChildProcess {
      const number = namespaces.length;
      const [host, address] = [addNamespace(), `10.77.0.${number}`];
      ip(
        `-n ${hub} link add port${number} up master switch type veth peer name wlan netns ${host}`,
      );
      ip(`-n ${host} address add ${address}/24 dev wlan`);
      for (const device of ['lo', 'wlan']) ip(`-n ${host} link set ${device} up`);
      ip(`-n ${host} route add default dev wlan`);
      const program = runIn(host, [process.execPath, '--import', 'tsx', script, address, argument]);
      program.stderr?.pipe(process.stderr);
      return program;
    },
  };
}
