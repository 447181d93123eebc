import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { LinkButton } from '@/components/LinkButton';
import { NoticeBanner } from '@/components/NoticeBanner';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScrollBody } from '@/components/ScrollBody';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { MediaImportPlan, MediaImportResult } from '@/domain/mediaImport';
import { translateError } from '@/lang/translateError';
import { FileReport } from './FileReport';

export function IntroStep({ isChoosing, onChooseFiles }: { isChoosing: boolean; onChooseFiles(): void }) {
  const { t } = useTranslation();
  const code = t('mediaImport.intro.exampleCode');
  return (
    <>
      <ScrollBody>
        <View style={styles.introduction}>
          <IconTile icon="image-multiple-outline" size={88} isRound />
          <AppText role="heading" variant="title" style={LAYOUT.centeredText}>
            {t('mediaImport.intro.title')}
          </AppText>
          <AppText color="secondaryText" style={LAYOUT.centeredText}>
            {t('mediaImport.intro.message')}
          </AppText>
        </View>
        <RowGroup>
          <GroupRow icon="image-outline" label={`${code}.jpg`} value={t('mediaImport.intro.cover')} />
          <GroupRow
            icon="image-multiple-outline"
            label={`${code}_2.jpg`}
            value={t('mediaImport.intro.furtherImages')}
          />
          <GroupRow icon="file-pdf-box" label={`${code}.pdf`} value={t('techSheet.title')} />
        </RowGroup>
      </ScrollBody>
      <ActionFooter
        primary={{
          icon: 'folder-open-outline',
          label: t('mediaImport.chooseFiles'),
          isBusy: isChoosing,
          onPress: onChooseFiles,
        }}
      />
    </>
  );
}

interface PreviewStepProps {
  plan: MediaImportPlan;
  isChoosing: boolean;
  onChooseFiles(): void;
  onImport(): void;
}

export function PreviewStep({ plan, isChoosing, onChooseFiles, onImport }: PreviewStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentNames, matchedFiles, skippedFiles } = plan;
  const hasMatches = matchedFiles.length > 0;
  return (
    <>
      <FileReport matchedFiles={matchedFiles} skippedFiles={skippedFiles}>
        <CardRow
          title={documentNames.join(', ')}
          subtitle={t('mediaImport.fileCount', { count: matchedFiles.length + skippedFiles.length })}
          leading={<IconTile icon="folder-image" tone="success" />}
          controls={<LinkButton label={t('mediaImport.change')} onPress={onChooseFiles} />}
        />
        {!hasMatches && <NoticeBanner tone="info" message={t('mediaImport.nothingToImport')} />}
      </FileReport>
      <ActionFooter
        primary={
          hasMatches
            ? { label: t('mediaImport.submit', { count: matchedFiles.length }), isBusy: isChoosing, onPress: onImport }
            : { label: t('common.done'), onPress: navigation.goBack }
        }
      />
    </>
  );
}

export function ResultStep({ result }: { result: MediaImportResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importedFiles, skippedFiles, remainingCount, error } = result;
  return (
    <>
      <FileReport matchedFiles={importedFiles} skippedFiles={skippedFiles}>
        <CardRow
          title={t(remainingCount === 0 ? 'mediaImport.completed' : 'mediaImport.stopped')}
          subtitle={t('mediaImport.importedCount', { count: importedFiles.length })}
          leading={
            remainingCount === 0 ? <IconTile icon="check" tone="success" /> : <IconTile icon="pause" tone="warning" />
          }
        />
        {error && <NoticeBanner tone="error" icon="alert-circle-outline" message={translateError(t, error)} />}
        {remainingCount > 0 && <NoticeBanner message={t('mediaImport.remaining', { count: remainingCount })} />}
      </FileReport>
      <ActionFooter primary={{ label: t('common.done'), onPress: navigation.goBack }} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.card, padding: SPACING.page },
});
