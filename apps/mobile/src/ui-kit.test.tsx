import {
  askToChoose,
  askToConfirm,
  Button,
  ErrorState,
  FlowShell,
  FormTextField,
  KitProvider,
  Notice,
  Sheet,
  showToast,
  Text,
  TextField,
  Tile,
  TileGrid,
  ValueRow,
} from '@companion/ui';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import Car from 'lucide-react-native/icons/car';
import { useForm } from 'react-hook-form';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
    <KitProvider>{children}</KitProvider>
  </SafeAreaInsetsContext>
);
const modals = () => screen.container.queryAll((node) => node.type === 'Modal');
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const announced = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
const DELETE = { title: 'Delete it?', confirmLabel: 'Delete' };

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

async function show(element) {
  await render(element, { wrapper });
  await pass(1000);
}

async function ask(question) {
  const answered = jest.fn();
  await act(() => void question().then(answered));
  await pass(1000);
  return answered;
}

test('a question is answered only once its sheet has gone', async () => {
  await show(<Text>Page</Text>);
  const answered = await ask(() => askToChoose({ title: 'How many?', options: [{ value: 0, label: 'None' }] }));
  await press('None');
  expect(answered).not.toHaveBeenCalled();
  await pass(1000);
  expect(answered).toHaveBeenCalledWith(0);
  expect(modals()).toHaveLength(0);
});

test("Android's back button, or a newer question, means no", async () => {
  await show(<Text>Page</Text>);
  const first = await ask(() => askToConfirm(DELETE));
  const second = await ask(() => askToConfirm(DELETE));
  await fireEvent(modals()[0], 'requestClose');
  await pass(1000);
  expect([first.mock.calls, second.mock.calls]).toEqual([[[false]], [[false]]]);
});

test("a question asked from a sheet is presented from that sheet's window", async () => {
  await show(<Sheet open title="Details" onClose={jest.fn()} />);
  await ask(() => askToConfirm(DELETE));
  expect(within(modals()[0]).getByText('Delete it?')).toBeOnTheScreen();
});

test('a sheet waits for another to leave, which keeps its content meanwhile', async () => {
  const onClosed = jest.fn();
  const sheets = (second) => (
    <>
      <Sheet open={second} title="Second" onClose={jest.fn()} />
      <Sheet open={!second} title={second ? '' : 'First'} onClose={jest.fn()} onClosed={onClosed} />
    </>
  );
  await show(sheets(false));
  await screen.rerender(sheets(true));
  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(modals()).toHaveLength(1);
  await pass(1000);
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(modals()).toHaveLength(1);
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('a toast is announced and then goes away', async () => {
  await show(<Text>Page</Text>);
  await act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(announced()).toEqual(['Saved']);
  await pass(10_000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a busy button cannot be pressed again', async () => {
  const onPress = jest.fn();
  await show(<Button busy label="Save" onPress={onPress} />);
  await press('Save');
  expect(onPress).not.toHaveBeenCalled();
});

test("a form's error is shown and announced, and the typed text stays", async () => {
  function Form() {
    const form = useForm({ resolver: () => ({ values: {}, errors: { name: { message: 'Too short.' } } }) });
    return (
      <>
        <FormTextField control={form.control} name="name" label="Name" />
        <Button label="Save" onPress={form.handleSubmit(jest.fn())} />
      </>
    );
  }
  await show(<Form />);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'A');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Too short.');
  expect(announced()).toEqual(['Too short.']);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('A');
});

test('failures and warnings are announced in turn, and standing advice is not', async () => {
  await show(
    <>
      <Notice tone="danger" title="Not saved" text="The disk is full." />
      <Notice tone="caution" text="You're offline." />
      <Notice silent text="A tip." />
      <ErrorState title="Not opened" text="Try again." />
    </>,
  );
  expect(announced()).toEqual(['Not saved, The disk is full.', "You're offline.", 'Not opened, Try again.']);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(expect.any(String), {
    queue: true,
  });
});

describe('the keyboard', () => {
  const form = (
    <FlowShell title="Form" onClose={jest.fn()} footer={<Button label="Save" onPress={jest.fn()} />}>
      <TextField label="Name" />
      <TextField label="Plate" />
    </FlowShell>
  );
  const layOut = (node, height) =>
    fireEvent(node, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } });
  afterEach(() => jest.restoreAllMocks());

  test("lifts the page, less the home bar's space, which may slide under it", async () => {
    await show(form);
    const [page] = screen.container.queryAll(
      ({ props }) => props.onLayout && JSON.stringify(props.style)?.includes('"paddingBottom":0'),
    );
    await layOut(page, 844);
    const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 508, height: 336 } }));
    expect(page).toHaveStyle({ paddingBottom: 336 - 34 });
  });

  const bodies = () => screen.container.queryAll(({ props }) => props.onScroll);
  const scroll = (body, y) => fireEvent.scroll(body, { nativeEvent: { contentOffset: { y } } });
  const scrolls = () => ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);

  /** As on a phone, every body around the field can measure it, even from behind a sheet. */
  async function focus(label, top, height = 52) {
    const field = TextInput.prototype;
    ScrollView.prototype.getInnerViewRef.mockReturnValue({});
    field.isFocused.mockReturnValue(true);
    field.measureLayout.mockImplementation((_content, report) => report(0, top, 350, height));
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
    await fireEvent(screen.getByLabelText(label), 'focus');
  }

  test('never covers the focused field, whether the body shrinks or the focus moves', async () => {
    await show(form);
    const [body] = bodies();
    await layOut(body, 640);
    await focus('Name', 500);
    await layOut(body, 300);
    await scroll(body, 292);
    await focus('Plate', 100);
    // A blur may arrive after the next field's focus.
    await fireEvent(screen.getByLabelText('Name'), 'blur');
    await layOut(body, 280);
    await fireEvent(screen.getByLabelText('Plate'), 'blur');
    await layOut(body, 260);
    expect(scrolls()).toEqual([292, 60, 60]);
  });

  test('leaves the page behind a sheet where it was', async () => {
    await show(
      <FlowShell title="Form" onClose={jest.fn()}>
        <Sheet open title="Photo" onClose={jest.fn()}>
          <TextField label="Caption" />
        </Sheet>
      </FlowShell>,
    );
    const [page, sheet] = bodies();
    await layOut(page, 640);
    await scroll(page, 900);
    await layOut(sheet, 640);
    await focus('Caption', 500);
    await layOut(page, 300);
    expect(scrolls()).toEqual([]);
    await layOut(sheet, 300);
    expect(scrolls()).toEqual([292]);
  });

  test.each([
    ['leaves a field taller than the body alone while part of it shows', 700, []],
    ['brings a field taller than the body back when none of it shows', 1200, [200]],
  ])('%s', async (_name, offset, expected) => {
    await show(form);
    const [body] = bodies();
    await layOut(body, 300);
    await scroll(body, offset);
    await focus('Name', 200, 800);
    expect(scrolls()).toEqual(expected);
  });

  test('is put away before a question opens', async () => {
    await show(form);
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await ask(() => askToConfirm(DELETE));
    expect(dismiss).toHaveBeenCalled();
  });
});

test('rows and tiles widen when the text size changes while they show', async () => {
  const window = Dimensions.get('window');
  const widths = (name) =>
    screen.container.queryAll(({ props }) => props.style?.[name] > 0).map(({ props }) => props.style[name]);
  const setTextSize = (fontScale) => act(() => Dimensions.set({ window: { ...window, fontScale } }));
  await show(
    <>
      <ValueRow label="Odometer" value="29,700 mi" />
      <TileGrid>
        <Tile icon={Car} title="Recalls" onPress={() => {}} />
      </TileGrid>
    </>,
  );
  await setTextSize(1);
  expect([widths('flexBasis'), widths('minWidth')]).toEqual([[112], [128, 128]]);
  await setTextSize(1.5);
  expect([widths('flexBasis'), widths('minWidth')]).toEqual([[168], [192, 192]]);
  await setTextSize(window.fontScale);
});
