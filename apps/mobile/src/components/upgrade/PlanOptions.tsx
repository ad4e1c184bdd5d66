import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PLUS_PLAN_LABELS } from "../../formatting/labels";
import type { Product } from "../../services/billing";
import { RadioCard, RadioGroup, Text } from "../ui";
import { describeProduct } from "./describeProduct";

interface PlanOptionsProps {
  products: readonly Product[];
  selectedProduct: Product;
  onSelect(product: Product): void;
}

export function PlanOptions({ products, selectedProduct, onSelect }: PlanOptionsProps): ReactNode {
  return (
    <RadioGroup label="Plan">
      {products.map((product) => {
        const { price, note } = describeProduct(product);
        return (
          <RadioCard key={product.id} isChecked={product.id === selectedProduct.id} onPress={() => onSelect(product)}>
            <View style={styles.row}>
              <View>
                <Text variant="bodyStrong">{PLUS_PLAN_LABELS[product.plan]}</Text>
                <Text variant="small" color={product.trialDays === null ? "textSecondary" : "accentText"}>
                  {note}
                </Text>
              </View>
              <Text variant="bodyStrong">{price}</Text>
            </View>
          </RadioCard>
        );
      })}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});
