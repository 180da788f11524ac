import { zodResolver } from '@hookform/resolvers/zod';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod';
import { ProfileFields } from '@/components/account/ProfileFields';
import { createProfileSchema } from '@/components/account/profileSchema';
import { SwitchAccountButton } from '@/components/auth/SwitchAccountButton';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import { FormWeightField } from '@/components/ui/fields/FormWeightField';
import { Card } from '@/components/ui/layout/Card';
import { ContentFrame } from '@/components/ui/screens/ContentFrame';
import { PageBackdrop, PageHeader } from '@/components/ui/screens/PageHeader';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useAppRuntime, useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useToday } from '@/hooks/runtime/useClock';
import { useAction } from '@/hooks/ui/useAction';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { getDefaultUnits } from '@/lib/domain/account/profile';
import { toInstant } from '@/lib/domain/common/dates';
import { WEIGHT_UNITS } from '@/lib/domain/common/weight';
import type { Profile } from '@/types/records';

const ROLES = ['fighter', 'coach'] as const;

export function FirstRunScreen(): ReactElement {
  const { userId, records, services } = useUserRuntime();
  const suggestedName = useAppRuntime().authStore.getState().session?.suggestedName;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const [weighInId] = useState(services.createId);
  const [role, setRole] = useState<Profile['role']>('fighter');
  const [units, setUnits] = useState(getDefaultUnits(services.appHost.regionCode));
  const form = useForm({
    resolver: zodResolver(
      createProfileSchema(today).and(z.object({ kg: createWeightSchema(units.weightUnit) })),
    ),
    defaultValues: {
      name: suggestedName ?? '',
      dob: null,
      maxHr: '',
      sex: null,
      heightCm: '',
      kg: '',
    },
  });
  const submission = useAction(() =>
    form.handleSubmit(({ kg, ...fields }) =>
      records.applyChanges([
        createChange('profile', { id: userId, role, restingHr: null, ...units, ...fields }),
        createChange('weigh_in', {
          id: weighInId,
          measuredAt: toInstant(services.clock.now()),
          localDate: today,
          kg,
        }),
      ]),
    )(),
  );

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
