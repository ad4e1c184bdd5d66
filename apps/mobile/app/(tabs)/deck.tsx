export { Deck as default } from "../../src/components/deck/Deck";
