import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSaveSettings } from '@/hooks/useSetting';

import { EducationPage } from './EducationPage';
import { EmergencyPage } from './EmergencyPage';
import { WelcomePage } from './WelcomePage';

const PAGES = [WelcomePage, EducationPage, EmergencyPage] as const;
const ACCEPTANCE_LABEL = 'I understand this is not a diagnosis';

export function OnboardingScreen(): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const [isAccepted, setIsAccepted] = useState(false);
  const saveSettings = useSaveSettings();
  const Page = PAGES[pageIndex] ?? WelcomePage;
  useHardwareBack(useIsFocused() && pageIndex > 0, () => setPageIndex(pageIndex - 1));

  const acceptanceFooter = (
    <>
      <SelectionRow
        role="checkbox"
        label={ACCEPTANCE_LABEL}
        isSelected={isAccepted}
        isOutlined
        onPress={() => setIsAccepted(!isAccepted)}
      >
        <Text variant="bodyStrong">{ACCEPTANCE_LABEL}</Text>
      </SelectionRow>
      <Button
        label="Get started"
        isDisabled={!isAccepted}
        onPress={() => saveSettings.run({ disclaimerAccepted: true })}
      />
    </>
  );

  return (
    <Screen
      key={pageIndex}
      header={<PageHeader pageIndex={pageIndex} onBack={() => setPageIndex(pageIndex - 1)} />}
      footer={
        pageIndex === PAGES.length - 1 ? (
          acceptanceFooter
        ) : (
          <Button label="Continue" onPress={() => setPageIndex(pageIndex + 1)} />
        )
      }
    >
      <Page />
    </Screen>
  );
}

interface PageHeaderProps {
  pageIndex: number;
  onBack: () => void;
}

function PageHeader({ pageIndex, onBack }: PageHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row justify="center" style={styles.header}>
      {pageIndex > 0 && (
        <View style={styles.backButton}>
          <IconButton icon={ChevronLeft} label="Back" surface="screen" onPress={onBack} />
        </View>
      )}
      <Row accessible role="img" aria-label={`Step ${pageIndex + 1} of ${PAGES.length}`} gap={6}>
        {PAGES.map((_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { height: SIZES.touchTarget },
  backButton: { position: 'absolute', left: 0 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.bodyRegion },
  currentDot: { width: 24, backgroundColor: colors.teal },
}));
