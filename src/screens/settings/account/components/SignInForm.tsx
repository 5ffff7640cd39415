import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { IconButton } from '../../../../components/controls/IconButton';
import { Notice } from '../../../../components/feedback/Notice';
import { TextField } from '../../../../components/controls/TextField';
import { failureOf } from '../../../../api/backend';
import { signIn } from '../../../../account/signIn';
import type { Account } from '../../../../db/account';
import { serverAddress } from '../../../../domain/sync/serverAddress';
import { describeError, describeInvalid } from '../../../../i18n/describeError';
import { explained } from '../../../../sync/failures';
import { useColors } from '../../../../theme';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const GOES_ON = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export function SignInForm({ last, online }: { last?: Account; online: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [address, setAddress] = useState(last?.serverUrl ?? '');
  const [email, setEmail] = useState(last?.email ?? '');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>();
  const addressInput = useRef<TextInput>(null);
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  const server = serverAddress(address);
  const required = (text: string) => (attempt && !text ? t('validation.required') : undefined);

  function submit() {
    if (attempt?.busy || !online) return;
    setAttempt({});
    if (!server.url) return addressInput.current?.focus();
    if (!email.trim()) return emailInput.current?.focus();
    if (!password) return passwordInput.current?.focus();
    setAttempt({ busy: true });
    signIn(server.url, email.trim(), password).then(
      () => setAttempt(undefined),
      (error: unknown) => setAttempt({ error }),
    );
  }

  return (
    <>
      <TextField
        {...VERBATIM}
        {...GOES_ON}
        ref={addressInput}
        label={t('account.server')}
        hint={t(last ? 'account.serverHintAgain' : 'account.serverHint')}
        error={attempt && describeInvalid(server.error)}
        inputMode="url"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <TextField
        {...VERBATIM}
        {...GOES_ON}
        ref={emailInput}
        label={t('account.email')}
        error={required(email.trim())}
        inputMode="email"
        autoComplete="username"
        maxLength={320}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        {...VERBATIM}
        ref={passwordInput}
        label={t('account.password')}
        error={required(password)}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        returnKeyType="go"
        maxLength={1024}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color={colors.quiet}
            label={t(revealed ? 'account.hideTyping' : 'account.showTyping')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {attempt?.error ? (
        <Notice kind="error" message={describeError(explained(attempt.error))} />
      ) : null}
      {last && failureOf(attempt?.error) === 401 && <Notice message={t('account.vanished')} />}
      <Button
        label={t('account.signIn')}
        busy={attempt?.busy}
        disabled={!online}
        onPress={submit}
      />
    </>
  );
}
