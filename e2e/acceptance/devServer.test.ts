import { addMember, createCompany, signIn, unwrap } from '../support/api';

test('addMember joins the company of its admin with the given roles', async () => {
  const member = await addMember(await createCompany({ name: 'Oak' }), ['pm']);

  const { membership } = await unwrap(member.api.GET('/me'));

  expect(membership).toMatchObject({
    company: { name: 'Oak' },
    user: { roles: ['pm'] },
  });
});

test('the dev server lets one phone sign in more than 20 times a day', async () => {
  const { phone } = await signIn();
  for (let count = 1; count < 20; count++) {
    await signIn(phone);
  }

  await expect(signIn(phone)).resolves.toMatchObject({ phone });
});
