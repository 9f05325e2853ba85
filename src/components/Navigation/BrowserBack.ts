export interface BrowserBackProps {
  onBack(): void;
}

/** A phone's Back already reaches the navigator and the overlays. */
export const BrowserBack: (props: BrowserBackProps) => null = () => null;
