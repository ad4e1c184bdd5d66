import type { ReactNode } from "react";

import { TERMS_DOCUMENT } from "../src/components/about/documents";
import { DocumentScreen } from "../src/components/about/DocumentScreen";

export default function TermsRoute(): ReactNode {
  return <DocumentScreen document={TERMS_DOCUMENT} />;
}
