import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProfileFields } from '@/components/account/ProfileFields';
import { SwitchAccountButton } from '@/components/auth/SwitchAccountButton';
import { useFirstRunForm } from '@/components/auth/useFirstRunForm';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { FormWeightField } from '@/components/ui/fields/FormWeightField';
import { Card } from '@/components/ui/layout/Card';
import { ContentFrame } from '@/components/ui/screens/ContentFrame';
import { PageBackdrop, PageHeader } from '@/components/ui/screens/PageHeader';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { WEIGHT_UNITS } from '@/lib/domain/common/weight';

const ROLES = ['fighter', 'coach'] as const;

export function FirstRunScreen(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { form, role, setRole, units, setUnits, submission } = useFirstRunForm();

  return (
    <FormProvider {...form}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { backgroundColor: colors.background }]}
      >
        <View style={{ height: insets.top, backgroundColor: colors.headerTop }} />
        <ScrollView keyboardShouldPersistTaps="handled">
          <PageBackdrop />
          <ContentFrame width="narrow">
            <PageHeader
              caption={getText('auth.firstRun.caption')}
              title={getText('auth.firstRun.title')}
            />
            <Card label={getText('auth.firstRun.role')}>
              <ChipGroup
                label={getText('auth.firstRun.role')}
                layout="fill"
                options={ROLES}
                value={role}
                getLabel={(option) => getText(`auth.firstRun.roles.${option}`)}
                onChange={setRole}
              />
              <AppText variant="caption" color="muted">
                {getText(`auth.firstRun.${role}Hint`)}
              </AppText>
            </Card>
            <ProfileFields>
              <FormWeightField
                name="kg"
                label={getText('auth.firstRun.weight')}
                unit={units.weightUnit}
              />
              <ChipGroup
                label={getText('account.settings.weightUnit')}
                layout="fill"
                options={WEIGHT_UNITS}
                value={units.weightUnit}
                getLabel={(unit) => getText(`account.units.${unit}`)}
                onChange={(weightUnit) => setUnits({ ...units, weightUnit })}
              />
            </ProfileFields>
            <SwitchAccountButton />
          </ContentFrame>
        </ScrollView>
        <ContentFrame
          width="narrow"
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Button
            label={getText('auth.firstRun.submit')}
            isLoading={submission.isPending}
            onPress={submission.run}
          />
        </ContentFrame>
      </KeyboardAvoidingView>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingTop: SPACING.sm },
});
