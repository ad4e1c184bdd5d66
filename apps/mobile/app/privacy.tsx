import type { ReactNode } from "react";

import { PRIVACY_DOCUMENT } from "../src/components/about/documents";
import { DocumentScreen } from "../src/components/about/DocumentScreen";

export default function PrivacyRoute(): ReactNode {
  return <DocumentScreen document={PRIVACY_DOCUMENT} />;
}
