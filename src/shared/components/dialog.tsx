import { useEffect, useId, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { HueName } from '../constants/theme';
import { HueContext } from '../hooks/useHue';
import { messageOf } from '../utils/errors';
import { Button } from './Button';
import { SheetFrame, SheetWindow } from './SheetFrame';
import { Txt } from './Txt';

export interface Question<Value> {
  title: string;
  message: string;
  /** Under the message: the rows that an answer would change, mostly. */
  details?: ReactNode;
  /** The first is the primary button, unless it is dangerous. */
  choices: readonly { value: Value; label: string; danger?: boolean }[];
  cancel?: string;
}

interface Pending extends Question<unknown> {
  settle(choice: number): void;
}

const useDialogs = create<{ pending: Pending[]; hosts: string[]; hue: HueName }>(() => ({
  pending: [],
  hosts: [],
  hue: 'indigo',
}));

/** Dialogs are drawn outside every screen, so the one in view lends them its hue. */
export function useDialogHue(hue: HueName, inView: boolean): void {
  useEffect(() => {
    if (inView) useDialogs.setState({ hue });
  }, [hue, inView]);
}

/** Gives the chosen value, or null where the user backs out. */
export function ask<const Value>(question: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog: Pending = {
      ...question,
      settle(choice) {
        useDialogs.setState(({ pending }) => ({ pending: pending.filter((other) => other !== dialog) }));
        resolve(question.choices[choice]?.value ?? null);
      },
    };
    useDialogs.setState(({ pending }) => ({ pending: [...pending, dialog] }));
  });
}

export async function confirm({
  action,
  danger,
  ...question
}: Omit<Question<never>, 'choices'> & { action: string; danger?: boolean }): Promise<boolean> {
  return (await ask({ ...question, choices: [{ value: true, label: action, danger }] })) ?? false;
}

export function confirmLeaving(): Promise<boolean> {
  const message = 'What you typed here will be lost.';
  return confirm({ title: 'Leave without saving?', message, action: 'Leave', cancel: 'Keep editing', danger: true });
}

export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, choices: [], cancel: 'OK' });
}

/** Runs work that has no form to show its failure in, and tells the user the cause under `failureTitle`. */
export function attempt(failureTitle: string, work: () => Promise<unknown>): Promise<unknown> {
  return work().catch((error) => tell(failureTitle, messageOf(error)));
}

/** The app has one host and each sheet another, so that a dialog always shows over the topmost window. */
export function DialogHost() {
  const id = useId();
  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  const dialog = useDialogs(({ pending, hosts }) => (hosts.at(-1) === id ? pending[0] : undefined));
  const hue = useDialogs((state) => state.hue);
  if (!dialog) return null;
  const cancel = () => dialog.settle(-1);
  const buttons = (
    <>
      {dialog.choices.map(({ label, danger }, index) => (
        <Button
          key={label}
          label={label}
          variant={danger ? 'caution' : index === 0 ? 'primary' : 'secondary'}
          onPress={() => dialog.settle(index)}
        />
      ))}
      <Button label={dialog.cancel ?? 'Cancel'} variant={dialog.choices.length > 0 ? 'quiet' : 'primary'} onPress={cancel} />
    </>
  );
  const panel = (
    <HueContext value={hue}>
      <SheetFrame key={dialog.title} title={dialog.title} onClose={cancel} footer={buttons}>
        <Txt>{dialog.message}</Txt>
        {dialog.details}
      </SheetFrame>
    </HueContext>
  );
  // iOS can lose a modal that is presented or dismissed right after another, and dialogs often follow each other.
  return Platform.OS === 'ios' ? (
    <View accessibilityViewIsModal onAccessibilityEscape={cancel} style={StyleSheet.absoluteFill}>
      {panel}
    </View>
  ) : (
    <SheetWindow title={dialog.title} onClose={cancel}>
      {panel}
    </SheetWindow>
  );
}
