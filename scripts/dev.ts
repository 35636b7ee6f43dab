// Starts Metro, the server and the stand-in computer. One of them exiting leaves the others running.
import concurrently from 'concurrently';

/** Set DEV_HOST=0.0.0.0 to reach all three from a phone on the same network. */
const host = process.env.DEV_HOST ?? '127.0.0.1';

console.log(`
App preview        http://127.0.0.1:8081/assets/dev/public/index.html
Stand-in computer  http://127.0.0.1:47811
Server             http://127.0.0.1:8080/dev  (sign-in codes and test logins)
`);

const { result } = concurrently([
  {
    name: 'metro',
    command: `react-native start --host ${host} --no-interactive`,
  },
  {
    name: 'computer',
    command: `go -C companion run ./dev --listen ${host}:47810`,
  },
  {
    name: 'server',
    command: 'go -C server run ./dev',
    env: { LISTEN_ADDRESS: `${host}:8080` },
  },
]);

result.catch(() => {
  process.exitCode = 1;
});
