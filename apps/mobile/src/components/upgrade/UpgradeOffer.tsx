import { useEffect, useState, type ReactNode } from "react";

import type { PurchaseOutcome } from "../../controllers/purchaseController";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useShowToast } from "../../hooks/useShowToast";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { Product } from "../../services/billing";
import { LandscapeHeader } from "../artwork/LandscapeHeader";
import { Banner, Button, HourglassIcon, ScrollScreen, Spinner, Text, TriangleAlertIcon } from "../ui";
import { describeProduct } from "./describeProduct";
import { PlanOptions } from "./PlanOptions";
import { StoreLinks } from "./StoreLinks";
import { TierComparison } from "./TierComparison";

const FAILURE_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  cancelled: "Purchase cancelled. Nothing was charged.",
  refused: "The store couldn’t complete this purchase.",
  unreachable: "The store didn’t answer. Please try again.",
};

export function UpgradeOffer(): ReactNode {
  const { purchases } = useRuntime();
  const showToast = useShowToast();
  /** Null while loading. */
  const [products, setProducts] = useState<Product[] | null>(null);
  const [chosenProduct, setChosenProduct] = useState<Product | null>(null);
  const [purchaseStatus, setPurchaseStatus] = useState<PurchaseOutcome | "buying" | null>(null);
  const product = chosenProduct ?? products?.[0];
  const description = product && describeProduct(product);

  useEffect(() => {
    if (products === null) void purchases.loadProducts().then(setProducts);
  }, [products, purchases]);

  async function buyProduct(): Promise<void> {
    if (product === undefined) return;
    setPurchaseStatus("buying");
    const outcome = await purchases.buyProduct(product.id);
    setPurchaseStatus(outcome);
    const message = FAILURE_MESSAGES[outcome];
    if (message !== undefined) showToast(message);
  }

  const footer = (
    <>
      <Button
        label={description?.actionLabel ?? "Subscribe"}
        disabled={!product}
        isBusy={purchaseStatus === "buying"}
        onPress={buyProduct}
      />
      {description && (
        <Text variant="small" color="textSecondary" align="center">
          {description.terms}
        </Text>
      )}
      <StoreLinks />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <LandscapeHeader overline="Lampway Plus" title="Walk all the way" onClose={useCloseScreen()} />
      {purchaseStatus === "pending" && (
        <Banner
          icon={HourglassIcon}
          title="Your purchase is pending"
          message="Plus will unlock as soon as the store approves it."
        />
      )}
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
