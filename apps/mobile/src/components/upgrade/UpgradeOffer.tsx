import { useEffect, useState, type ReactNode } from "react";

import type { PurchaseOutcome } from "../../controllers/purchaseController";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { Product } from "../../services/billing";
import { LandscapeHeader } from "../artwork/LandscapeHeader";
import { Banner, Button, ScrollScreen, Spinner, Text, ToastBar, TriangleAlertIcon } from "../ui";
import { describeProduct } from "./describeProduct";
import { PlanOptions } from "./PlanOptions";
import { StoreLinks } from "./StoreLinks";
import { TierComparison } from "./TierComparison";

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string | null> = {
  purchased: null,
  pending: "Your purchase is pending. Plus unlocks once the store approves it.",
  cancelled: "Purchase cancelled. Nothing was charged.",
  refused: "The store couldn’t complete this purchase.",
  unreachable: "The store didn’t answer. Please try again.",
};

export function UpgradeOffer(): ReactNode {
  const { purchases } = useRuntime();
  /** Null while loading. */
  const [products, setProducts] = useState<Product[] | null>(null);
  const [chosenProduct, setChosenProduct] = useState<Product | null>(null);
  const [isBuying, setIsBuying] = useState(false);
  const [message, setMessage] = useState<string | null>(null);
  const product = chosenProduct ?? products?.[0];
  const description = product && describeProduct(product);

  useEffect(() => {
    if (products === null) void purchases.loadProducts().then(setProducts);
  }, [products, purchases]);

  async function buyProduct(): Promise<void> {
    if (product === undefined) return;
    setIsBuying(true);
    setMessage(null);
    setMessage(OUTCOME_MESSAGES[await purchases.buyProduct(product.id)]);
    setIsBuying(false);
  }

  const footer = (
    <>
      {message !== null && <ToastBar message={message} onDismiss={() => setMessage(null)} />}
      <Button
        label={description?.actionLabel ?? "Subscribe"}
        disabled={!product}
        isBusy={isBuying}
        onPress={buyProduct}
      />
      {description && (
        <Text variant="small" color="textSecondary" align="center">
          {description.terms}
        </Text>
      )}
      <StoreLinks onRestoreMessage={setMessage} />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <LandscapeHeader overline="Lampway Plus" title="Walk all the way" onClose={useCloseScreen()} />
      <TierComparison />
      {products === null && <Spinner label="Asking the store for prices…" />}
      {products?.length === 0 && (
        <Banner
          icon={TriangleAlertIcon}
          title="Prices aren’t available right now"
          message="Check your connection, then try again."
          action={{ label: "Try again", onPress: () => setProducts(null) }}
        />
      )}
      {products && product && <PlanOptions products={products} selectedProduct={product} onSelect={setChosenProduct} />}
    </ScrollScreen>
  );
}
