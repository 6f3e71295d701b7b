# From the repository's root: docker build -f deploy/Dockerfile -t wrenchline .
FROM node:22-bookworm AS build
WORKDIR /opt/wrenchline
COPY package.json package-lock.json tsconfig.json tsdown.config.ts ./
COPY domain/src domain/src
COPY server/src server/src
RUN npm ci && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /opt/wrenchline
COPY --from=build /opt/wrenchline/package.json ./
COPY --from=build /opt/wrenchline/node_modules node_modules
COPY --from=build /opt/wrenchline/dist dist
RUN ln -s /opt/wrenchline/dist/wrenchline.js /usr/local/bin/wrenchline \
  && install -d -m 700 -o node -g node /data

USER node
ENV HOST=0.0.0.0 PORT=4600 DATA_DIR=/data SIGNUP=invite-only
VOLUME /data
EXPOSE 4600
HEALTHCHECK --start-period=1m CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["wrenchline"]
CMD ["serve"]
