import { inviteSchema } from '@/utils/listSchemas';

describe('inviteSchema', () => {
  test.each([
    'k7mq4xwp',
    ' K7MQ 4XWP ',
    'K7MQ-4XWP',
    'Join my list: https://damson.example/join/K7MQ4XWP Or enter the code.',
  ])('reads the code from "%s"', (code) => {
    expect(inviteSchema.parse({ code })).toEqual({ code: 'K7MQ4XWP' });
  });

  test.each(['', 'K7MQ4XW', 'K7MQ4XWP2', 'K7MQ/XWP'])('refuses "%s"', (code) => {
    expect(inviteSchema.safeParse({ code }).success).toBe(false);
  });
});
