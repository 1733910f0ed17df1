import { ApiError, NetworkError } from '../../../shared/api/errors';
import { formatExpiry, findInviteToken } from '../domain/invites';
import { createPeopleList } from '../domain/peopleList';
import { sendInvites } from '../domain/sendInvites';

test.each([
  ['2027-03-08T11:59:00Z', 'Expires in 7 days'],
  ['2027-03-02T12:00:00Z', 'Expires in 1 day'],
  ['2027-03-01T12:10:00Z', 'Expires in 1 hour'],
  ['2027-03-01T12:00:00Z', 'Expired'],
])('an invite that ends at %s reads "%s"', (expiresAt, expectedText) => {
  const now = new Date('2027-03-01T12:00:00Z');
  expect(formatExpiry({ status: 'pending', expiresAt }, now)).toBe(expectedText);
});

test.each([
  ' https://kingpost.example/invite/a-B_1\n',
  'kingpost://invite/a-B_1',
  'Join Oak St on Kingpost: https://kingpost.example/invite/a-B_1.',
  'https://scanner.example/?url=https%3A%2F%2Fkingpost.example%2Finvite%2Fa-B_1&data=1',
])('findInviteToken finds the token in %j', text => {
  expect(findInviteToken(text)).toBe('a-B_1');
});

test('the people list has invites first, then members by role and name', () => {
  const members = [
    { userId: 'priya', name: 'Priya', role: 'client' },
    { userId: 'lena', name: 'Lena', role: 'pro' },
    { userId: 'dana', name: 'Dana', role: 'pro' },
  ];
  const keys = createPeopleList(members, [{ id: 'invite' }]).map(item => item.key);
  expect(keys).toEqual(['Invited', 'invite', 'Pros', 'dana', 'lena', 'Clients', 'priya']);
});

function sendWithFailureOnSecond(error) {
  return sendInvites(['first', 'second', 'third'], async email => {
    if (email === 'second') throw error;
    return { email };
  });
}

test('a refused address does not stop the others', async () => {
  const error = new ApiError(409, { error: { field: 'email', userMessage: 'Already a member.' } });
  expect(await sendWithFailureOnSecond(error)).toEqual({
    sentInvites: [{ email: 'first' }, { email: 'third' }],
    unsentAddresses: ['second'],
    messages: ['Already a member.'],
  });
});

test('a lost connection leaves the remaining addresses unsent', async () => {
  const { unsentAddresses } = await sendWithFailureOnSecond(new NetworkError('timeout'));
  expect(unsentAddresses).toEqual(['second', 'third']);
});
