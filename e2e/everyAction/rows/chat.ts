import { makePhoto } from '../../../backend/src/testing/photos.ts';
import { button, choosePhotos } from '../../support/fixtures.ts';
import { BUTTON, type Action } from '../action.ts';
import { chatOfTwoMessages } from '../world.ts';

const SEND: Action = {
  name: 'Send a message',
  route: 'message.send',
  manner: { ...BUTTON, unsent: 'Failed: No connection' },
  arrange: world => chatOfTwoMessages(world, world.bo),
  types: { Message: 'Good night' },
  taps: ['Send'],
  adds: ['Ana said Good night'],
  shows: [page => button(page, 'Options: Good night')],
  hides: ['Sending', 'Retry'],
};

export const CHAT_ACTIONS: Action[] = [
  SEND,
  {
    ...SEND,
    name: 'Send a message with an image',
    async prepare(page) {
      await choosePhotos(page, () => button(page, 'Add an image').click(), await makePhoto());
      await button(page, 'Remove image').waitFor();
    },
    adds: ['Ana said Good night, with a photo'],
  },
  {
    name: 'Delete a message',
    route: 'deleteMessage',
    manner: BUTTON,
    arrange: world => chatOfTwoMessages(world, world.ana),
    taps: ['Options: Evening', 'Delete', 'Delete'],
    removes: ['Ana said Evening'],
    shows: ['Message deleted', 'Morning'],
    hides: ['Evening'],
  },
];
