import { buildGoal } from "@test/builders/records";
import { fillField, flushUpdates, pressButton, pressControl, renderApp } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import type { Goal } from "@/domain/records/goal";
import { listGoals } from "@/lib/database/repositories/goal-repository";

const openEditor = (goal: Goal, otherGoals: Goal[] = []) =>
  renderApp(`/goals/${goal.id}/edit`, { goals: [goal, ...otherGoals] });

describe("a new goal", () => {
  it.each([
    [/Sessions a week/, "5 sessions a week"],
    [/Time a week/, "5 hours a week"],
    [/New spots a month/, "5 new spots a month"],
    [/Challenges a month/, "5 challenges a month"],
  ])("of type %s shows on Home as %s", async (typeLabel, expectedTitle) => {
    await renderApp("/");
    await pressButton(/Set a goal/);
    await pressControl("radio", typeLabel);
    await fillField("Target", "5");

    await pressButton("Save goal");

    expect(screen.getByRole("progressbar", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("can count its time in minutes", async () => {
    const { store } = await renderApp("/goals/new");
    await pressControl("radio", /Time a week/);
    await pressControl("radio", "Minutes");

    await pressButton("Save goal");

    expect(await store.read(listGoals)).toMatchObject([{ targetUnit: "minutes" }]);
  });

  it.each([
    ["Raise the target", "4"],
    ["Lower the target", "2"],
  ])("responds to %s with the target %s", async (label, expectedTarget) => {
    await renderApp("/goals/new");

    await pressButton(label);

    expect(screen.getByLabelText("Target")).toHaveDisplayValue(expectedTarget);
  });

  it("stores its end date", async () => {
    const { store } = await renderApp("/goals/new");
    await pressControl("switch", "Set an end date");
    await fillField("Last day", "2027-08-31");

    await pressButton("Save goal");

    expect(await store.read(listGoals)).toMatchObject([{ endsOn: "2027-08-31" }]);
  });

  it("is refused with a target over 100", async () => {
    const { store } = await renderApp("/goals/new");
    await fillField("Target", "101");

    await pressButton("Save goal");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 100");
    expect(await store.read(listGoals)).toEqual([]);
  });

  it("is saved once on a double tap", async () => {
    const { store } = await renderApp("/goals/new");
    const saveButton = await screen.findByRole("button", { name: "Save goal" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await store.read(listGoals)).toHaveLength(1);
  });

  it("opens the paywall on save when a link bypassed the free limit", async () => {
    await renderApp("/goals/new", { goals: [buildGoal(), buildGoal()] });

    await pressButton("Save goal");

    expect(screen.getByLabelText(/^Needs Premium: Active goals/)).toBeOnTheScreen();
  });

  it("asks before its changes are discarded", async () => {
    await renderApp("/goals/new");
    await fillField("Target", "7");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a saved goal", () => {
  it("can be archived", async () => {
    const { store } = await openEditor(buildGoal());

    await pressButton("Archive goal");

    expect(await store.read(listGoals)).toMatchObject([
      { archivedAt: expect.stringMatching(/^2027-06-12/) },
    ]);
  });

  it("can be resumed after it was archived", async () => {
    const { store } = await openEditor(buildGoal({ archivedAt: "2027-05-01T09:00:00.000Z" }));

    await pressButton("Resume goal");

    expect(await store.read(listGoals)).toMatchObject([{ archivedAt: null }]);
  });

  it("opens the paywall when a later end date would make it a third ongoing goal", async () => {
    await openEditor(buildGoal({ endsOn: "2027-05-30" }), [buildGoal(), buildGoal()]);
    await fillField("Last day", "2027-08-31");

    await pressButton("Save goal");

    expect(screen.getByLabelText(/^Needs Premium: Active goals/)).toBeOnTheScreen();
  });

  it("is deleted after confirmation", async () => {
    await openEditor(buildGoal());
    await pressButton("Delete goal");

    await pressButton("Delete");

    expect(screen.getByText("Set a goal")).toBeOnTheScreen();
  });

  it("is kept when the delete is cancelled", async () => {
    const { store } = await openEditor(buildGoal());
    await pressButton("Delete goal");

    await pressButton("Cancel");

    expect(await store.read(listGoals)).toHaveLength(1);
  });
});

it("shows not found for an unknown goalId", async () => {
  await renderApp("/goals/unknown/edit");

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
