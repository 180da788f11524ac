import { useState } from 'react';
import { getText } from '@/i18n/getText';
import type { WeightCsvOptions } from '@/lib/domain/transfer/parseWeightCsv';
import {
  importWeighIns,
  previewWeightImport,
  type WeightPreview,
} from '@/lib/stores/transfer/importWeighIns';
import type { InputFile } from '@/types/services/transfer';
import { useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { useShowToast } from '../ui/useShowToast';
import { getCountText } from './transferText';

interface WeightImport {
  options: WeightCsvOptions;
  preview: WeightPreview;
  selection: Action<[WeightCsvOptions]>;
  submission: Action<[]>;
}

/** Holds the user's answers about `file`, and previews it again after each. */
export function useWeightImport(
  file: InputFile,
  initialPreview: WeightPreview,
  onImported: () => void,
): WeightImport {
  const runtime = useUserRuntime();
  const showToast = useShowToast();
  const [state, setState] = useState({ options: {} as WeightCsvOptions, preview: initialPreview });

  const selection = useAction(async (answer: WeightCsvOptions) => {
    const options = { ...state.options, ...answer };
    setState({ options, preview: await previewWeightImport(runtime, file, options) });
  });
  const submission = useAction(async () => {
    const undoChanges = await importWeighIns(runtime, state.preview.weighIns);
    onImported();
    showToast({
      message: getCountText('transfer.weights.imported', undoChanges.length),
      action: {
        label: getText('common.undo'),
        onPress: () => runtime.records.applyChanges(undoChanges),
      },
    });
  });
  return { ...state, selection, submission };
}
