// Starts the server, Metro and the browser preview, and stops them together.
import { existsSync, readFileSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const {
  HOST = '127.0.0.1',
  PORT = '3000',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
  MAIL_PAGE_PORT = '8025',
} = process.env;
const { password, accounts } = JSON.parse(readFileSync('server/dev/seed/logins.json', 'utf8'));
const logins = Object.values(accounts).map(
  ({ email, name, role }) => `  ${email.padEnd(20)}${name} (${role})`,
);

console.log(`
Preview  http://localhost:${PREVIEW_PORT}/app/
Server   http://${HOST}:${PORT}
Metro    http://${HOST}:${METRO_PORT}
Mail     http://localhost:${MAIL_PAGE_PORT}

Demo logins, all with the password "${password}":
${logins.join('\n')}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server' },
    { name: 'metro', command: 'react-native start --no-interactive --host {1} --port {2}' },
    { name: 'preview', command: 'vite --clearScreen false' },
  ],
  { killOthersOn: ['failure', 'success'], additionalArguments: [HOST, METRO_PORT] },
);
result.catch(() => {
  process.exitCode = 1;
});
