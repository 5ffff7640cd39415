import { configureStore } from '@reduxjs/toolkit';
import { Provider } from 'react-redux';
import { act, create } from 'react-test-renderer';
import native from '../../../../modules/spell-checker/src/NativeSpellChecker';
import { showNotice } from '../../../components/feedback/notices';
import { choose } from '../../../components/overlays/prompts';
import { settingsChanged, settingsSlice } from '../../../redux/settings';
import { useSpelling } from './useSpelling';

jest.mock('../../../../modules/spell-checker/src/NativeSpellChecker', () => ({
  __esModule: true,
  default: {
    hasDictionary: jest.fn(async locale => locale === 'en_GB'),
    check: jest.fn(),
    suggest: jest.fn(),
  },
}));
jest.mock('../../../services/platform/deviceLocale', () => ({ deviceLocale: () => 'en-GB' }));
jest.mock('../../../components/feedback/notices', () => ({ showNotice: jest.fn() }));
jest.mock('../../../components/overlays/prompts', () => ({
  choose: jest.fn(async (_, choices) => choices[0].value),
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});
beforeEach(() => jest.clearAllMocks());

const newStore = () => configureStore({ reducer: { settings: settingsSlice.reducer } });

async function openEditor(store) {
  const editor = {};
  function Editor() {
    Object.assign(editor, useSpelling());
    return null;
  }
  await act(
    async () =>
      void create(
        <Provider store={store}>
          <Editor />
        </Provider>,
      ),
  );
  return editor;
}

test('without a dictionary underlining is off, and the hint appears once', async () => {
  const store = newStore();
  const editor = await openEditor(store);
  expect(editor.spelling).toEqual({ by: 'device', language: 'en' });
  expect(showNotice).not.toHaveBeenCalled();
  await act(async () => void store.dispatch(settingsChanged({ spellLanguage: 'ja' })));
  expect(editor.spelling).toEqual({ by: 'nobody' });
  expect((await openEditor(store)).spelling).toEqual({ by: 'nobody' });
  expect(showNotice.mock.calls).toEqual([['spelling.noDictionary']]);
});

test('offers the suggestions, or only to ignore the word when the service fails', async () => {
  const { handlers } = await openEditor(newStore());
  native.suggest
    .mockResolvedValueOnce(['the', 'tea'])
    .mockRejectedValueOnce(new Error('no_answer'));
  expect(await handlers.offerSuggestions('teh')).toEqual({ replacement: 'the' });
  expect(native.suggest).toHaveBeenCalledWith('en_GB', 'teh');
  expect(await handlers.offerSuggestions('teh')).toBe('ignore');
  expect(choose.mock.calls.map(([title]) => title)).toEqual([
    'spelling.suggestions',
    'spelling.none',
  ]);
});

test('asks the device one thing at a time, also after a failure', async () => {
  const { handlers } = await openEditor(newStore());
  let fail;
  native.check
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)))
    .mockResolvedValueOnce([[]]);
  const [first, second] = [handlers.checkSpelling(['a']), handlers.checkSpelling(['b'])];
  await new Promise(setImmediate);
  expect(native.check).toHaveBeenCalledTimes(1);
  fail(new Error('no_answer'));
  await expect(first).rejects.toThrow('no_answer');
  expect(await second).toEqual([[]]);
});
