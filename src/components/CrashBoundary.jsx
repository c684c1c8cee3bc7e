import { Component } from "react";

/** Keeps one screen's fault from blanking the app. React offers this only as a class. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? this.props.fallback : this.props.children;
  }
}
