import { buildPortfolioRecords } from "@test/portfolio-records";
import { listPieceTitles } from "@test/portfolio-screen";
import { flushUpdates, pressButton, pressControl, relaunchApp, renderApp } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import Sortable from "react-native-sortables";
import { listPortfolioPieces } from "@/lib/database/repositories/portfolio-repository";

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

  fireEvent(screen.UNSAFE_getByType(Sortable.Grid), "dragEnd", {
    key: lowTide?.id,
    fromIndex: 1,
    toIndex: 0,
  });
  await flushUpdates();
  await relaunchApp(device, "/portfolio");

  expect(listPieceTitles()).toEqual(["Low tide", "Blue jug"]);
});
