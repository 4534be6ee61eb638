import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Label, MessageCard } from '../components';
import {
  afterStrike,
  clearGate,
  judgeAnswer,
  MAX_STRIKES,
  newSum,
  type GateState,
} from '../rules/gate';
import { useAdultLock, useChangeGateMutation, useGateQuery } from '../store';
import { colors, fontSizes } from '../theme';
import FormPage from './parts/FormPage';
import GateWait from './parts/GateWait';
import ReadFault from './parts/ReadFault';
import useDeviceCheck from './parts/useDeviceCheck';

export default function GateScreen() {
  const { t } = useTranslation();
  const { unlock } = useAdultLock();
  const deviceCheck = useDeviceCheck();
  const stored = useGateQuery();
  const [changeGate] = useChangeGateMutation();
  const [sum, setSum] = useState(() => newSum());
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const gate = deviceCheck === 'failed' ? stored.data : undefined;
  const asksSum = gate?.lockedAt === null;

  function submit(before: GateState) {
    const verdict = judgeAnswer(sum, typed);
    if (verdict === 'right') {
      changeGate(clearGate);
      unlock();
    } else if (verdict === 'wrong') {
      const after = afterStrike(before, Date.now());
      const count = MAX_STRIKES - after.strikes;
      changeGate(after);
      setSum(newSum(sum));
      setTyped('');
      setError(
        after.lockedAt === null ? t('adult.gate.wrong', { count }) : undefined,
      );
    } else {
      setError(t('adult.gate.notANumber'));
    }
  }

  return (
    <FormPage
      title={t('picker.adults')}
      footer={
        asksSum && <Button label={t('next')} onPress={() => submit(gate)} />
      }
    >
      <ReadFault query={stored} />
      {deviceCheck === 'asking' && (
        <MessageCard text={t('adult.gate.useDeviceLock')} />
      )}
      {gate && gate.lockedAt !== null && (
        <GateWait lockedAt={gate.lockedAt} onChange={changeGate} />
      )}
      {asksSum && (
        <Card>
          {/* With the keyboard open, `error` needs the instruction's height. */}
          {error === undefined && (
            <Label centered size={fontSizes.adult} color={colors.quiet}>
              {t('adult.gate.solve')}
            </Label>
          )}
          <Label bold centered size={36}>
            {sum.join(' + ')}
          </Label>
          <Field
            autoFocus
            inputMode="numeric"
            submitBehavior="submit"
            label={t('adult.gate.answer')}
            value={typed}
            error={error}
            onChangeText={setTyped}
            onSubmitEditing={() => submit(gate)}
          />
        </Card>
      )}
    </FormPage>
  );
}
