import { applyEdit, Refusal, type Edit } from '@wlc/domain';
import { Unconfirmed } from './failures.ts';
import { RecordEditor } from './recordEditor.ts';

const OPENED = { name: 'Ana', goal: 'Walk', tags: ['a'] };
type Values = typeof OPENED;

/** An editor, and a record that takes edits by the server's own rule. */
function openEditor() {
  const record = {
    stored: OPENED,
    sent: [] as Edit<Values>[],
    loses: null as 'request' | 'reply' | null,
    describe: { tags: (tags: string[]) => tags.join(' and ') },
    fetch: jest.fn(async (): Promise<Values> => record.stored),
    async send(edit: Edit<Values>) {
      record.sent.push(edit);
      if (record.loses !== 'request') {
        record.stored = applyEdit(record.stored, edit);
      }
      if (record.loses) {
        throw new Unconfirmed();
      }
    },
  };
  const editor = new RecordEditor(OPENED);
  const save = (typed: Partial<Values>) => editor.save({ ...OPENED, ...typed }, record);
  return {
    record,
    editor,
    save,
    changeElsewhere: (changes: Partial<Values>) =>
      (record.stored = { ...record.stored, ...changes }),
    async saveLosing(lost: 'request' | 'reply', typed: Partial<Values>) {
      record.loses = lost;
      await expect(save(typed)).rejects.toThrow(Unconfirmed);
      record.loses = null;
    },
  };
}

test('only what was changed is sent, with what its author saw, and only once', async () => {
  const { record, save, changeElsewhere } = openEditor();
  changeElsewhere({ goal: 'Run' });
  await save({ tags: ['a'] });
  await save({ name: 'Anna' });
  await save({ name: 'Anna' });
  expect(record.sent).toEqual([{ name: 'Anna', from: { name: 'Ana' } }]);
  expect(record.stored).toMatchObject({ name: 'Anna', goal: 'Run' });
});

test('a conflict names each other value, and saving again replaces only the values named', async () => {
  const { record, save, changeElsewhere } = openEditor();
  const mine = { name: 'Anna', goal: 'Swim', tags: [] };
  const theirs = changeElsewhere({ name: 'Annie', goal: '', tags: ['a', 'b'] });
  await expect(save(mine)).rejects.toHaveProperty('fields', {
    name: 'Changed elsewhere to “Annie”. Save again to use yours.',
    goal: 'Changed elsewhere to nothing. Save again to use yours.',
    tags: 'Changed elsewhere to a and b. Save again to use yours.',
  });
  expect(record.stored).toEqual(theirs);
  changeElsewhere({ goal: 'Run' });
  await expect(save(mine)).rejects.toHaveProperty('fields', {
    goal: expect.stringContaining('“Run”'),
  });
  await save(mine);
  expect(record.stored).toEqual(mine);
});

test('the same change made elsewhere is no conflict', async () => {
  const { save, changeElsewhere } = openEditor();
  changeElsewhere({ goal: 'Run' });
  await expect(save({ goal: 'Run' })).resolves.toBeUndefined();
});

test('an untouched field follows a newer copy, and a touched one still meets its conflict', async () => {
  const { editor, save, changeElsewhere } = openEditor();
  const newer = changeElsewhere({ name: 'Annie', goal: 'Run' });
  expect(editor.follow(newer, { ...OPENED, name: 'Anna' })).toEqual(['goal']);
  await expect(save({ name: 'Anna', goal: 'Run far' })).rejects.toHaveProperty('fields', {
    name: expect.stringContaining('“Annie”'),
  });
});

describe.each(['request', 'reply'] as const)('after a lost %s', lost => {
  test.each(['Anan', 'Anna', OPENED.name])('saving %s ends with that name', async name => {
    const { record, save, saveLosing } = openEditor();
    await saveLosing(lost, { name: 'Anan' });
    await save({ name });
    expect(record.stored.name).toBe(name);
  });

  test('a change made elsewhere since is still a conflict', async () => {
    const { save, saveLosing, changeElsewhere } = openEditor();
    await saveLosing(lost, { name: 'Anan' });
    changeElsewhere({ name: 'Annie' });
    await expect(save({ name: 'Anna' })).rejects.toHaveProperty('code', 'edit_conflict');
  });
});

test('a field put back after a lost reply does not follow the save that it undoes', async () => {
  const { record, editor, saveLosing } = openEditor();
  await saveLosing('reply', { name: 'Anan' });
  expect(editor.follow(record.stored, OPENED)).toEqual([]);
});

test('an unanswered save is still recognised after tries that could not ask about it', async () => {
  const { record, save, saveLosing } = openEditor();
  await saveLosing('reply', { name: 'Anan' });
  record.fetch.mockRejectedValueOnce(new Refusal('unavailable'));
  await expect(save({ name: 'Ann' })).rejects.toHaveProperty('code', 'unavailable');
  await saveLosing('request', { name: 'Ann' });
  await save({ name: 'Anna' });
  expect(record.stored.name).toBe('Anna');
});
