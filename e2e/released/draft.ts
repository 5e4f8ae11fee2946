import { eventually } from '../../backend/src/testing/chat.ts';
import type { ChallengeDraft } from '../../frontend/src/hooks/useChallengeDraft.ts';

/** Runs the editor's hook for that user, on the storage of the `Phone` that was launched last. */
export async function openDraft(userId: string, subject: string) {
  let draft: ChallengeDraft | undefined;
  // React Native's Jest preset sets this too. Without it, the renderer warns that it is deprecated.
  Object.assign(globalThis, { IS_REACT_NATIVE_TEST_ENVIRONMENT: true });
  jest.isolateModules(() => {
    jest.doMock('../../frontend/src/hooks/useAccount.ts', () => ({
      useAccount: () => ({ id: userId }),
    }));
    const { useChallengeDraft } = require('../../frontend/src/hooks/useChallengeDraft.ts');
    function Editor() {
      draft = useChallengeDraft(subject);
      return null;
    }
    require('react-test-renderer').create(require('react').createElement(Editor));
  });
  await eventually(() => expect(draft).toBeDefined());
  return draft!;
}
