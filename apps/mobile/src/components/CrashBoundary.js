import { Component } from 'react';
import { reportCrash } from '../api/crashes';
import { space } from '../theme';
import { CircleAlert } from './icons';
import { Empty, Stack } from './ui';

export class CrashBoundary extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    componentDidCatch(error) {
        reportCrash(error);
    }

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <Stack style={{ padding: space.xl }}>
                <Empty
                    icon={CircleAlert}
                    title="The app hit a problem"
                    action="Start again"
                    onAction={() => this.setState({ hasCrashed: false })}
                >
                    Your money is not affected. Any payment that you confirmed carries on.
                </Empty>
            </Stack>
        );
    }
}
