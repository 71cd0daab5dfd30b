import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/TextField';
import { FAILURE_MESSAGES } from '../../../constants/failureMessages';
import { MAX_URL_LENGTH } from '../../../constants/limits';
import { DEFAULT_RPC_URL } from '../../../constants/settings';
import { useSecretGuard } from '../../../hooks/useSecretGuard';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  restoreDefaultEndpoint,
  testAndSaveEndpoint,
  type EndpointProblem,
} from '../../../services/endpoint';
import { containsSecretOutsideUrl, SECRET_MESSAGE } from '../../../utils/detectSecret';

type TestState =
  { status: 'idle' | 'testing' | 'passed' } | { status: 'failed'; problem: EndpointProblem };

const PROBLEM_MESSAGES: Record<EndpointProblem, string> = {
  ...FAILURE_MESSAGES,
  wrongChain: 'Not Ethereum mainnet',
  invalidUrl: 'Enter a full URL that starts with https:// and has no spaces.',
  notHttps: 'The URL must start with https://.',
  hasCredentials: 'A user name or password in the URL isn’t supported.',
  tooLong: `A URL can have up to ${MAX_URL_LENGTH} characters.`,
  containsSecret: SECRET_MESSAGE,
};

/** Never quotes the URL: some providers put the API key in the host name. */
function describeEndpoint(rpcUrl: string | null): string {
  if (rpcUrl === null) return 'No endpoint is in use.';
  return rpcUrl === DEFAULT_RPC_URL ? 'Using the default endpoint.' : 'Using your own endpoint.';
}

export function EndpointForm(): ReactNode {
  const dispatch = useAppDispatch();
  const rpcUrl = useAppSelector((state) => state.settings.rpcUrl);
  const [draftUrl, setDraftUrl] = useState<string | null>(null);
  const [test, setTest] = useState<TestState>({ status: 'idle' });
  const fieldValue = draftUrl ?? rpcUrl ?? '';
  const isTesting = test.status === 'testing';

  function changeDraft(text: string): void {
    setDraftUrl(text);
    setTest({ status: 'idle' });
  }

  const guard = useSecretGuard({
    value: fieldValue,
    setValue: changeDraft,
    isSecret: containsSecretOutsideUrl,
  });

  async function runTest(): Promise<void> {
    setTest({ status: 'testing' });
    const problem = await dispatch(testAndSaveEndpoint(fieldValue));
    if (problem === 'cancelled') return;
    if (problem === null) setDraftUrl(null);
    setTest(problem === null ? { status: 'passed' } : { status: 'failed', problem });
  }

  function restoreDefault(): void {
    dispatch(restoreDefaultEndpoint());
    guard.onChangeText(DEFAULT_RPC_URL);
  }

  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="JSON-RPC endpoint URL"
        placeholder="https://…"
        testID="endpoint-input"
        inputMode="url"
        returnKeyType="go"
        readOnly={isTesting}
        value={fieldValue}
        error={guard.message}
        onChangeText={guard.onChangeText}
        onSubmitEditing={runTest}
      />
      {test.status === 'failed' && (
        <Banner tone="red" title="Endpoint unreachable" detail={PROBLEM_MESSAGES[test.problem]} />
      )}
      {test.status === 'passed' && (
        <Banner tone="green" icon="checkmark-circle-outline" title="Connected and saved" />
      )}
      <Row>
        <Button label="Test" icon="pulse-outline" isBusy={isTesting} onPress={runTest} />
        {(rpcUrl !== DEFAULT_RPC_URL || fieldValue !== DEFAULT_RPC_URL) && (
          <Button label="Use default" onPress={restoreDefault} />
        )}
      </Row>
      <AppText variant="note" isSecondary>
        {describeEndpoint(rpcUrl)} A new URL is saved once it passes the test. Its operator sees
        your IP address and the addresses you watch.
      </AppText>
    </>
  );
}
