import { repositoryOn, type SqlLedger } from '@/database/repository';
import { confirm } from '@/shared/components/dialog';
import { formatDay, localDay } from '@/shared/utils/day';
import { dateDeliveryToday } from '@/stock/commands/amend';
import { found, Refusal } from '@/stock/refusal';

/** Runs a command that takes goods. Where their delivery is dated after today, the owner may put that right and go on. */
export async function askingAboutClock<Result>(ledger: SqlLedger, command: () => Promise<Result>): Promise<Result> {
  try {
    return await command();
  } catch (error) {
    const id = error instanceof Refusal ? error.details.deliveryId : undefined;
    if (id === undefined) throw error;
    const { day } = found(await ledger.database.read((sql) => repositoryOn(sql).records.byId(id)), 'entry');
    const isRight = await confirm({
      title: `Is today ${formatDay(localDay(ledger.clock.now()))}?`,
      message: `These goods are from a delivery dated ${formatDay(day)}. The phone’s clock was wrong then, or is wrong now.`,
      action: 'Yes, date that delivery today',
      cancel: 'No, the clock is wrong',
    });
    if (!isRight) throw error;
    // Its refusal is about the delivery, and may be a question that only the delivery's own form can put.
    await dateDeliveryToday(ledger, id).catch((cause: unknown) => {
      throw cause instanceof Refusal
        ? new Error(`The delivery of ${formatDay(day)} needs more than a new date. Amend its day in Activity.`, { cause })
        : cause;
    });
    return askingAboutClock(ledger, command);
  }
}
