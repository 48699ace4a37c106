import { files } from '@/services/files/files';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { Progress } from '@/shared/components/states';
import { useLongWork } from '@/shared/hooks/useLongWork';
import { messageOf } from '@/shared/utils/errors';

import { shareWorkbook, type WorkbookRequest } from '../shareWorkbook';

/**
 * Makes and shares an xlsx file as soon as it is mounted. It stays until the user closes it: on iOS, sharing can resolve
 * while the share sheet is still open, and a Modal that is unmounted under it leaves the app deaf to every touch.
 */
export function WorkbookSheet({ title, onClose, ...request }: WorkbookRequest & { title: string; onClose(): void }) {
  const work = useLongWork((onProgress) => shareWorkbook(files, request, onProgress));
  const footer = {
    working: <Button key="cancel" label="Cancel" variant="quiet" onPress={onClose} />,
    failed: <Button label="OK" onPress={onClose} />,
    done: <Button label="Done" onPress={onClose} />,
  };
  return (
    <Sheet title={work.step === 'failed' ? 'Not exported' : title} onClose={onClose} footer={footer[work.step]}>
      {work.step === 'working' && <Progress label="Making the file" done={work.share} total={1} />}
      {work.step === 'failed' && <Callout tone="danger" message={messageOf(work.error)} />}
      {work.step === 'done' && <Callout tone="good" message="The file is made" detail={work.result} />}
    </Sheet>
  );
}
