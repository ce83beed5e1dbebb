import type { ReactElement } from "react";
import { MissingRecordScreen } from "../src/components/ui";

export default function NotFoundRoute(): ReactElement {
  return <MissingRecordScreen noun="page" />;
}
