import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, pressTwice, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

const email = 'nora@harbour.example';

async function fillIn(typedEmail = email) {
  await renderApp();
  await type('Server address', `${rig.server.address}/ `);
  await type('Email', typedEmail);
}

test('a wrong code says so, and the mailed one signs in however it is pasted', async () => {
  await fillIn(' Nora@Harbour.example');
  await press('Email me a code');
  await type('Sign-in code', '123');
  await press('Sign in');
  await screen.findByText('Enter all eight digits.');
  const code = rig.server.codeSentTo(email);
  await type(
    'Sign-in code',
    code.replace(/^./, digit => (Number(digit) + 1) % 10),
  );
  await screen.findByText('That code is wrong or has expired.');

  await press('Send a new code');
  await screen.findByText('A new code is on its way');
  await type(
    'Sign-in code',
    `Your code is ${rig.server.codeSentTo(email).replace(/^.{4}/, '$& ')}`,
  );

  expect(await screen.findByText('Create your organisation')).toBeOnTheScreen();
});

test('a double tap mails one code', async () => {
  await fillIn();
  const before = rig.server.requests.length;

  await pressTwice('Email me a code');

  await screen.findByLabelText('Sign-in code');
  expect(rig.server.requests.slice(before)).toEqual(['GET /health', 'POST /auth/email/start']);
});

test('an empty form names both fields', async () => {
  await renderApp();

  await press('Email me a code');

  expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
});

test.each([
  ['offline', /^No server answered at this address/],
  ['captive-portal', 'This address is not a Wrenchline server.'],
  ['fail', 'This address is not a Wrenchline server.'],
])(
  'an address that answers with "%s" says so, and is not told the email',
  async (fault, message) => {
    rig.server.faults.add(fault, { status: 404 });
    await fillIn();

    await press('Email me a code');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(rig.server.requests).toEqual(['GET /health']);
  },
);

test('a server without mail says so, and "I have a code" still gets in', async () => {
  await rig.server.anonymous.create('/auth/email/start', { email });
  rig.server.services.mailer = undefined;
  await fillIn();
  await press('Email me a code');
  await screen.findByText(/^Email is not set up on this server/);

  await press('I have a code');
  await type('Sign-in code', rig.server.codeSentTo(email));

  expect(await screen.findByText('Create your organisation')).toBeOnTheScreen();
});

test.each([
  ['Use server', 'https://plant.example'],
  ['Cancel', ''],
])('an invitation link shows its address and asks first: %s', async (answer, address) => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('wrenchline://join?server=https%3A%2F%2Fplant.example');
  await renderApp();
  await screen.findByText(/sign in at https:\/\/plant\.example/);

  await press(answer);

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(address);
});
