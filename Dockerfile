FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --ignore-scripts --pack-destination /tmp
WORKDIR /opt/wlc
RUN npm install /tmp/weight-loss-community-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/wlc /opt/wlc
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/wlc/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8443
CMD ["wlc", "serve"]
