function project(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/*.test.js'],
        setupFilesAfterEnv: ['<rootDir>/test/support/phoneStandIns.js'],
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', '(?!(@gorhom|standard-navigation|'),
        ),
        moduleNameMapper: {
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        },
    };
}

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 60_000 };
