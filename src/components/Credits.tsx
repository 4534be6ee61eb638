import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import licences from '../i18n/licences.json';
import { colors, fontSizes, layout } from '../theme';
import Button from './Button';
import Dialog from './Dialog';
import Icon from './Icon';
import Label from './Label';
import SectionCard from './SectionCard';
import Tappable from './Tappable';

const works = [
  ['font', licences.ofl],
  ['pictures', licences.mit],
  ['icons', licences.apache],
  ['voice', licences.apache],
] as const;

/** Each licence asks for its full text to come with the app. */
export default function Credits() {
  const { t } = useTranslation(undefined, { keyPrefix: 'adult' });
  const [paragraphs, setParagraphs] = useState<string[]>();
  const close = () => setParagraphs(undefined);
  return (
    <SectionCard title={t('credits.title')}>
      {works.map(([work, licence]) => (
        <Tappable
          key={work}
          onPress={() => setParagraphs(licence)}
          style={styles.row}
        >
          <Label size={fontSizes.small} style={styles.credit}>
            {t(`credits.${work}`)}
          </Label>
          <Icon name="chevron-right" color={colors.quiet} />
        </Tappable>
      ))}
      {paragraphs && (
        <Dialog
          title={t('credits.licence')}
          onClose={close}
          buttons={<Button label={t('close')} onPress={close} />}
        >
          {paragraphs.map(paragraph => (
            <Label
              key={paragraph}
              accessibilityLanguage="en"
              size={fontSizes.small}
            >
              {paragraph}
            </Label>
          ))}
        </Dialog>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  credit: { flex: 1 },
});
