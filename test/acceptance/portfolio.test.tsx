import { buildPortfolioRecords } from "@test/portfolio-records";
import { listPieceTitles } from "@test/portfolio-screen";
import { flushUpdates, pressButton, pressControl, relaunchApp, renderApp } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import { listPortfolioPieces } from "@/lib/database/repositories/portfolio-repository";
import { DRAG_DELAY_MS } from "@/pages/portfolio/components/piece-tile/PieceTile";

it("keeps the dragged order of two starred photos after a relaunch", async () => {
  const photo = { inPortfolio: false, portfolioOrder: null };
  const device = await renderApp(
    "/portfolio",
    buildPortfolioRecords([
      { title: "Low tide", photo },
      { title: "Blue jug", photo },
    ]),
  );
  await pressButton("Choose from my photos");
  await pressControl("checkbox", "Low tide");
  await pressControl("checkbox", "Blue jug");
  await pressButton("Done");
  const [, lowTide] = await device.store.read(listPortfolioPieces);
  // Jest has no layout to drag through; e2e/portfolio.spec.ts performs the gesture itself.
  const grid = screen.UNSAFE_root.findByProps({ dragActivationDelay: DRAG_DELAY_MS });

  fireEvent(grid, "dragEnd", {
    key: lowTide?.id,
    fromIndex: 1,
    toIndex: 0,
  });
  await flushUpdates();
  await relaunchApp(device, "/portfolio");

  expect(listPieceTitles()).toEqual(["Low tide", "Blue jug"]);
});
