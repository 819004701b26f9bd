import Lock from 'lucide-react-native/icons/lock';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Frame } from '@/components/ui/Frame';
import { StackHeader } from '@/components/ui/Header';
import { Footnote } from '@/components/ui/IconText';
import { Photo } from '@/components/ui/Photo';
import { Screen } from '@/components/ui/Screen';
import { SIZES } from '@/constants/layout';
import { getDraftTriage } from '@/domain/scanDraft';
import { useDraftSubmission } from '@/hooks/useDraftSubmission';
import { draftStore } from '@/stores/draftStore';

import { BodySiteQuestion } from './BodySiteQuestion';
import { DraftPhotoCard } from './DraftPhotoCard';
import { HoursQuestion } from './HoursQuestion';
import { PersonQuestion } from './PersonQuestion';
import { SymptomsQuestion } from './SymptomsQuestion';
import { WarningSignsQuestion } from './WarningSignsQuestion';
import { EmergencySheet } from '../emergency/EmergencySheet';
import { WarningBanner } from '../triage/TriageBanner';
import { WarningNotice } from '../triage/WarningNotice';

export function QuestionsScreen(): ReactElement {
  const { photo, answers, parentScanId, savedScanId, trackId } = useStore(draftStore);
  const { reasons } = getDraftTriage(answers);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hoursOffset = useRef(0);

  const submission = useDraftSubmission(() => {
    setAreErrorsVisible(true);
    scrollRef.current?.scrollTo({ y: photo && answers.bodySite ? hoursOffset.current : 0 });
  });

  const header = (
    <StackHeader
      title={parentScanId ? 'Follow-up' : 'A few questions'}
      subtitle={savedScanId || parentScanId ? 'Has anything changed?' : 'About a minute'}
      trailing={
        photo && (
          <Frame size={SIZES.touchTarget}>
            <Photo uri={photo.uri} />
          </Frame>
        )
      }
    />
  );
  const footer = (
    <>
      <WarningNotice reasons={reasons} />
      <Button label="Submit" isBusy={submission.isSaving} onPress={submission.submitDraft} />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <DraftPhotoCard photo={photo} isErrorVisible={areErrorsVisible} />
      <BodySiteQuestion bodySite={answers.bodySite} isErrorVisible={areErrorsVisible} />
      <View onLayout={({ nativeEvent }) => (hoursOffset.current = nativeEvent.layout.y)}>
        <HoursQuestion hoursText={answers.hoursText} isErrorVisible={areErrorsVisible} />
      </View>
      <SymptomsQuestion symptoms={answers.symptoms} />
      <WarningSignsQuestion warningSigns={answers.warningSigns} />
      <WarningBanner reasons={reasons} />
      <PersonQuestion answers={answers} isPersonFixed={parentScanId !== null || trackId !== null} />
      <Footnote icon={Lock}>Names, notes and warning signs stay on this phone.</Footnote>
      {submission.isEmergencySheetOpen && (
        <EmergencySheet reasons={reasons} onDismiss={submission.dismissEmergencySheet} />
      )}
    </Screen>
  );
}
