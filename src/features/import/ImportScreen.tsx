import { useEffect } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Blank } from '@/shared/components/states';
import { useParams } from '@/shared/hooks/useParams';
import { useTransferStore } from '@/store/transfer.store';

import { ColumnGuide } from './components/ColumnGuide';
import { ColumnsForm } from './components/ColumnsForm';
import { ImportFrame, ImportProgress } from './components/ImportFrame';
import { ImportReview } from './components/ImportReview';
import { WorksheetChoice } from './components/WorksheetChoice';
import { useImportFile } from './hooks/useImportFile';
import { dropImport, openFile, openTransfer, useImportStep } from './importFlow';

export function ImportScreen() {
  const { uri, from } = useParams<'uri' | 'from'>();
  const ledger = useLedger();
  const state = useImportStep(({ current }) => current);
  const chooseFile = useImportFile();

  useEffect(() => {
    if (uri) openFile(ledger, () => files.open(uri));
    else if (from === 'qr') openTransfer(ledger, useTransferStore.getState().received);
  }, [ledger, uri, from]);
  useEffect(() => dropImport, []);

  switch (state.step) {
    case 'choose':
      return (
        <ImportFrame
          subtitle="Sales, deliveries or items from a file"
          footer={<Button label="Choose file" icon="folder-open-outline" onPress={chooseFile} />}>
          {state.refusal ? <Callout tone="danger" message={state.refusal} detail="Nothing was imported." /> : null}
          <ColumnGuide />
        </ImportFrame>
      );
    case 'read':
      return <ImportProgress label="Reading the list" share={state.share} note="Nothing is saved until you apply it." />;
    case 'worksheet':
      return <WorksheetChoice {...state} />;
    case 'columns':
      return <ColumnsForm {...state} />;
    case 'ask':
      return (
        <ImportFrame
          subtitle={state.title}
          onBack={state.back}
          footer={state.question.options.map(({ value, label }) => (
            <Button key={value} label={label} variant="secondary" onPress={() => state.answer(value)} />
          ))}>
          <Blank icon="help-circle-outline" title="This can be read two ways" message={state.question.message} />
        </ImportFrame>
      );
    case 'review':
      return <ImportReview key={state.open.key} open={state.open} />;
  }
}
