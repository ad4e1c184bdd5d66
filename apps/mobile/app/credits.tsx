import type { ReactNode } from "react";

import { CREDITS_DOCUMENT } from "../src/components/about/documents";
import { DocumentScreen } from "../src/components/about/DocumentScreen";

export default function CreditsRoute(): ReactNode {
  return <DocumentScreen document={CREDITS_DOCUMENT} />;
}
