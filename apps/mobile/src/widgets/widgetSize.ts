/** In density-independent pixels. Launchers differ in cell size, and the user can resize a widget. */
export interface WidgetSize {
  width: number;
  height: number;
}
